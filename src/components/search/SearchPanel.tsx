import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { Search } from '../../hooks/useSearch';
import { createStyles } from '../../theme';
import {
  Banner,
  EmptyState,
  SearchField,
  SectionHeader,
  Text,
  useAnnouncement,
  useContentStyle,
  useModalAutoFocus,
} from '../ui';
import { SearchOptionList, SearchOptionSkeleton, type SearchOption } from './SearchOptionList';

const MAX_QUERY_LENGTH = 200;

interface SearchPanelProps {
  /** Selects the panel's wording. */
  kind: 'airport' | 'city' | 'address';
  search: Search<unknown>;
  resultOptions: readonly SearchOption[];
  /** Matches among the data on this device. They show while the server gives no results. */
  savedOptions: readonly SearchOption[];
  /** Accepts the query as it was typed. */
  typedOption?: SearchOption;
  /** Replaces the advice under "nothing found". */
  emptyMessage?: string;
  /** The source of the results. */
  credit?: string;
}

/** The input of a search and its idle, loading, result, empty, error and offline states. */
export function SearchPanel({
  kind,
  search,
  resultOptions,
  savedOptions,
  typedOption,
  emptyMessage,
  credit,
}: SearchPanelProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const contentStyle = useContentStyle();
  const autoFocusProps = useModalAutoFocus();
  const { status, query } = search;
  const hasResults = resultOptions.length > 0;
  const showsSavedOptions = !hasResults && status !== 'loading' && savedOptions.length > 0;
  const showsTypedOption = typedOption !== undefined && query !== '';
  const isEmpty = !hasResults && !showsSavedOptions;
  useAnnouncement(
    status === 'ready' ? t('search.resultCount', { count: resultOptions.length }) : undefined,
  );

  return (
    <>
      <View style={styles.input}>
        <SearchField
          {...autoFocusProps}
          label={t(`search.${kind}.placeholder`)}
          maxLength={MAX_QUERY_LENGTH}
          value={search.text}
          onChangeText={search.setText}
        />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={contentStyle}>
        {status === 'offline' && (
          <Banner
            icon="cloud-offline-outline"
            title={t('search.offlineTitle')}
            message={typedOption ? t('search.offlineTyped') : t('search.offlineSaved')}
          />
        )}
        {status === 'error' && (
          <Banner
            tone="error"
            icon="alert-circle"
            title={t('search.errorTitle')}
            action={{ label: t('common.retry'), onPress: search.retry }}
          />
        )}
        {status === 'loading' && !hasResults && <SearchOptionSkeleton />}
        <SearchOptionList options={resultOptions} />
        {showsSavedOptions && (
          <>
            <SectionHeader variant="overline" title={t(`search.${kind}.saved`)} />
            <SearchOptionList options={savedOptions} />
          </>
        )}
        {showsTypedOption && <SearchOptionList options={[typedOption]} />}
        {status === 'ready' && isEmpty && (
          <EmptyState
            isCompact
            artwork="noResults"
            title={t(`search.${kind}.emptyTitle`)}
            message={emptyMessage ?? t(`search.${kind}.emptyMessage`)}
            style={styles.state}
          />
        )}
        {status === 'idle' && isEmpty && (
          <EmptyState
            isCompact
            artwork="noItems"
            title={t(`search.${kind}.idleTitle`)}
            message={t(`search.${kind}.idleMessage`)}
            style={styles.state}
          />
        )}
        {hasResults && !!credit && (
          <Text variant="footnote" color="textSecondary" align="center">
            {credit}
          </Text>
        )}
      </ScrollView>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  input: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  // At the top, where the keyboard does not cover it.
  state: { flexGrow: 0 },
}));
