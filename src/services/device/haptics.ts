import { ImpactFeedbackStyle, impactAsync, selectionAsync } from 'expo-haptics';

import { ignoreFailure } from '../../utils/ignoreFailure';
import type { Haptics } from '../types';

export const haptics: Haptics = {
  playSelection: () => void ignoreFailure(selectionAsync()),
  playImpact: () => void ignoreFailure(impactAsync(ImpactFeedbackStyle.Medium)),
};
