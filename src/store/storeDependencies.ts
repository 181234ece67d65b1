import type { Repository } from '../services/storage/repository';
import type { Services } from '../services/types';
import type { WriteQueue } from './writeQueue';

export interface StoreDependencies {
  services: Services;
  repository: Repository;
  writeQueue: WriteQueue;
}
