import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import type { QueryStatus } from '../../api/queryStatus';
import { StaleDataNotice } from '../states/StaleDataNotice';
import { useScrollInset } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

// Leaves room for the footer, which sits on the keyboard, and for the field's error.
const FOCUSED_FIELD_OFFSET = 120;

interface ScrollBodyProps {
  /** Adds pull to refresh, and a notice when the content is stale. */
  query?: QueryStatus;
  /** Content that stays above that notice. */
  hero?: ReactNode;
}

export function ScrollBody({
  query,
  hero,
  children,
}: PropsWithChildren<ScrollBodyProps>) {
  const paddingBottom = useScrollInset();
  const refreshControl = useRefreshControl(query?.refetch);
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOCUSED_FIELD_OFFSET}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {hero}
      {query && <StaleDataNotice query={query} />}
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
