import { Divider, Row, Stack } from './Layout';
import { Text } from './Text';

interface ComparisonRowProps {
  label: string;
  values: string[];
}

/** One labelled row of a side-by-side comparison. */
export function ComparisonRow({ label, values }: ComparisonRowProps) {
  return (
    <Stack gap="sm">
      <Divider />
      <Row gap="md" align="flex-start">
        {values.map((value, columnIndex) => (
          <Stack key={columnIndex} grow accessible>
            <Text variant="label" color="textMuted">
              {label}
            </Text>
            <Text variant="bodyStrong">{value}</Text>
          </Stack>
        ))}
      </Row>
    </Stack>
  );
}
