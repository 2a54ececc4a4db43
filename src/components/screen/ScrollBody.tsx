import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import type { QueryStatus } from '../../api/queryStatus';
import { StaleDataNotice } from '../states/StaleDataNotice';
import { useScrollInset } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

// Leaves room for the footer, which sits on the keyboard, and for the field's error.
const FOCUSED_FIELD_OFFSET = 120;

/** With `query`, it has pull to refresh and says when its content is stale. */
export function ScrollBody({
  query,
  children,
}: PropsWithChildren<{ query?: QueryStatus }>) {
  const paddingBottom = useScrollInset();
  const refreshControl = useRefreshControl(query?.refetch);
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOCUSED_FIELD_OFFSET}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
      {query && <StaleDataNotice query={query} />}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
