import type { HomeType } from '../../api/generated/types.gen';
import { zHomeType } from '../../api/generated/zod.gen';
import { HOME_TYPE_LABELS } from '../../constants/labels';
import type { IconName } from '../Icon';
import { Grid } from '../Layout';
import { Chip } from './Chip';
import { Field } from './Field';

const HOME_TYPE_ICONS: Record<HomeType, IconName> = {
  detached: 'home-outline',
  semi: 'home-group',
  terraced: 'home-city-outline',
  flat: 'office-building-outline',
  bungalow: 'home-variant-outline',
  other: 'dots-horizontal',
};

interface HomeTypeFieldProps {
  role: 'radio' | 'checkbox';
  selectedTypes: readonly HomeType[];
  error?: string;
  onPress: (type: HomeType) => void;
}

export function HomeTypeField({
  role,
  selectedTypes,
  error,
  onPress,
}: HomeTypeFieldProps) {
  return (
    <Field label="Type" error={error}>
      <Grid columnCount={3}>
        {zHomeType.options.map(type => (
          <Chip
            key={type}
            grow
            role={role}
            icon={HOME_TYPE_ICONS[type]}
            label={HOME_TYPE_LABELS[type]}
            isSelected={selectedTypes.includes(type)}
            onPress={() => onPress(type)}
          />
        ))}
      </Grid>
    </Field>
  );
}
