import type { ListEntry } from '@kievit/domain';
import { useTranslation } from 'react-i18next';
import { YearChip } from '@/components/log/YearChip';
import { Chip, Row } from '@/components/ui';

const LIST_KINDS = ['life', 'annual'] as const;

export interface ListScope {
  kind: (typeof LIST_KINDS)[number];
  year: number;
}

export interface ListScopeProps {
  scope: ListScope;
  onScopeChange: (scope: ListScope) => void;
}

/** `lifeList` determines the earliest selectable year. */
export function ListScopePicker({
  scope,
  onScopeChange,
  lifeList,
}: ListScopeProps & { lifeList: ListEntry[] | undefined }) {
  const { t } = useTranslation('people');
  return (
    <Row wrap gap={6} justify="space-between">
      <Row wrap gap={6} role="radiogroup" aria-label={t('profile.tabs.lists')}>
        {LIST_KINDS.map((kind) => (
          <Chip
            key={kind}
            role="radio"
            label={t(`profile.lists.${kind}`)}
            selected={kind === scope.kind}
            onPress={() => onScopeChange({ ...scope, kind })}
          />
        ))}
      </Row>
      {scope.kind === 'annual' && (
        <YearChip
          year={scope.year}
          lifeList={lifeList}
          onChange={(year) => onScopeChange({ ...scope, year })}
        />
      )}
    </Row>
  );
}
