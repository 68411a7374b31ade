import { useResumePurchase } from './use-resume-purchase';

export function ResumePurchase() {
  useResumePurchase();
  return null;
}
