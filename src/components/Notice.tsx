import type { ReactNode } from 'react';

import { getErrorMessage } from '../api/errors';
import { TONES, type Tone } from '../constants/theme';
import { useAnnouncement } from './accessibility';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { Panel } from './Section';
import { Text } from './Text';

interface NoticeProps {
  icon: IconName;
  tone?: Tone;
  title?: string;
  message?: string;
  trailing?: ReactNode;
  /** Announces the notice to screen readers when it appears. */
  isAlert?: boolean;
}

export function Notice({
  icon,
  tone = 'neutral',
  title,
  message,
  trailing,
  isAlert,
}: NoticeProps) {
  const { foreground } = TONES[tone];
  useAnnouncement(isAlert ? [title, message].join(' ') : undefined);
  return (
    <Panel tone={tone} role={isAlert ? 'alert' : undefined}>
      <Row gap="md">
        <Icon
          name={icon}
          color={tone === 'neutral' ? 'onPrimaryContainer' : foreground}
        />
        <Stack grow>
          {title ? (
            <Text variant="bodyStrong" color={foreground}>
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text variant="caption" color={foreground}>
              {message}
            </Text>
          ) : null}
        </Stack>
        {trailing}
      </Row>
    </Panel>
  );
}

/** Shows a failed request's error, or nothing when there is none. */
export function ErrorNotice({ error }: { error: unknown }) {
  return error ? (
    <Notice
      isAlert
      tone="error"
      icon="alert-circle-outline"
      message={getErrorMessage(error)}
    />
  ) : null;
}
