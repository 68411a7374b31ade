import { useTranslation } from 'react-i18next';
import { Button } from './button';
import { Centered } from './centered';
import { Outcome } from './outcome';
import { Row } from './stack';

interface Props {
  title?: string;
  /** The cause, in plain words. */
  message: string;
  onRetry?: () => void;
}

export function ErrorState({ title, message, onRetry }: Props) {
  const { t } = useTranslation();
  return (
    <Centered>
      <Outcome
        tone="red"
        icon="alert"
        title={title ?? t('components.loadFailed')}
        message={message}
      />
      {onRetry && (
        <Row center>
          <Button kind="outline" icon="refresh" label={t('components.retry')} onPress={onRetry} />
        </Row>
      )}
    </Centered>
  );
}
