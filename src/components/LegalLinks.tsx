import { useNavigation } from '@react-navigation/native';

import type { ColorName } from '../constants/theme';
import { Row } from './Layout';
import { TextButton } from './TextButton';

export function LegalLinks({ color }: { color?: ColorName }) {
  const navigation = useNavigation();
  return (
    <Row gap="lg" justify="center">
      <TextButton
        label="Terms"
        variant="labelStrong"
        color={color}
        onPress={() => navigation.navigate('Article', { name: 'terms' })}
      />
      <TextButton
        label="Privacy Policy"
        variant="labelStrong"
        color={color}
        onPress={() => navigation.navigate('Article', { name: 'privacy' })}
      />
    </Row>
  );
}
