import type { PropsWithChildren } from 'react';

import { useAnnouncement } from '../accessibility';
import { Row, Stack } from '../Layout';
import { Text } from '../Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** Shown at the end of the hint's row. */
  counter?: string;
}

export function Field({
  label,
  hint,
  error,
  counter,
  children,
}: PropsWithChildren<FieldProps>) {
  const note = error ?? hint;
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <Stack gap="sm">
      <Text variant="bodyStrong">{label}</Text>
      {children}
      {(note !== undefined || counter !== undefined) && (
        <Row align="flex-start">
          <Text
            grow
            variant="caption"
            color={error ? 'onErrorContainer' : 'textMuted'}
            role={error ? 'alert' : undefined}
          >
            {note}
          </Text>
          {counter && (
            <Text variant="caption" color="textMuted">
              {counter}
            </Text>
          )}
        </Row>
      )}
    </Stack>
  );
}
