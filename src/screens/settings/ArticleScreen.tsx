import { IconCircle } from '../../components/IconCircle';
import { Row } from '../../components/Layout';
import { Header } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { ScrollBody } from '../../components/screen/ScrollBody';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/theme';
import { useServices } from '../../contexts/ServicesContext';
import type { ScreenProps } from '../../navigation/routes';
import { ARTICLES } from './articles';

export function ArticleScreen({ route }: ScreenProps<'Article'>) {
  const { title, sections } = ARTICLES[route.params.name];
  const { supportEmail } = useServices();
  return (
    <Screen>
      <Header title={title} />
      <ScrollBody>
        {sections.map(({ icon, heading, paragraphs }) => (
          <Section key={heading}>
            <Row gap="md">
              <IconCircle icon={icon} />
              <Text grow variant="heading" role="heading">
                {heading}
              </Text>
            </Row>
            {paragraphs.map(paragraph => (
              <Text key={paragraph} color="textMuted">
                {paragraph}
              </Text>
            ))}
          </Section>
        ))}
        <Text
          selectable
          variant="caption"
          color="textMuted"
          align="center"
          style={{ padding: SPACING.lg }}
        >
          Questions? Write to {supportEmail}
        </Text>
      </ScrollBody>
    </Screen>
  );
}
