import { AppText } from '../theme/AppText';

export function StepLabel({ step }: { step: 1 | 2 }) {
  return <AppText isCompact size="caption" color="textMuted">{`Step ${step} of 2`}</AppText>;
}
