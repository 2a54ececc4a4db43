import { Header } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { ScrollBody } from '../../components/screen/ScrollBody';
import { HelpSections } from './HelpSections';

export function HelpScreen() {
  return (
    <Screen>
      <Header title="Help and legal" />
      <ScrollBody>
        <HelpSections />
      </ScrollBody>
    </Screen>
  );
}
