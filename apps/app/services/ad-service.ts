export type AdResult = 'completed' | 'aborted' | 'failed';

export interface AdService {
  isReady(): Promise<boolean>;
  show(): Promise<AdResult>;
}
