import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/Notice';
import { Footer } from '../../components/screen/Footer';

interface SendCodeFooterProps {
  codeRequest: { error: Error | null; isPending: boolean };
  onSubmit: () => Promise<void>;
}

export function SendCodeFooter({ codeRequest, onSubmit }: SendCodeFooterProps) {
  return (
    <Footer>
      <ErrorNotice error={codeRequest.error} />
      <Button
        label="Send my code"
        isLoading={codeRequest.isPending}
        onPress={() => void onSubmit()}
      />
    </Footer>
  );
}
