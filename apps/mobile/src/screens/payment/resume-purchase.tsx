import { useResumePurchase } from '@/hooks/use-resume-purchase';

export function ResumePurchase() {
  useResumePurchase();
  return null;
}
