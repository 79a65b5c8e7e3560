import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {AuditEntry} from '@domain/documents/audit';
import type {Campus} from '@domain/documents/campus';
import {
  AppText,
  Column,
  IconTile,
  Row,
  space,
  type IconName,
  type Tone,
} from '@/shared/design-system';
import {useFormatters} from '@/shared/formatting';

const AUDIT_STYLES: Record<AuditEntry['category'], {name: IconName; tone: Tone}> = {
  user: {name: 'account-outline', tone: 'blue'},
  campus: {name: 'school-outline', tone: 'green'},
  event: {name: 'calendar-star', tone: 'purple'},
  dispute: {name: 'scale-balance', tone: 'orange'},
  money: {name: 'cash-multiple', tone: 'yellow'},
  role: {name: 'shield-account-outline', tone: 'neutral'},
};

interface AuditRowProps {
  entry: AuditEntry;
  campus: Campus;
  isSubjectHidden?: boolean;
}

/** Not a `ListRow`, which truncates: the log shows a whole reason. */
export function AuditRow({entry, campus, isSubjectHidden}: AuditRowProps): ReactElement {
  const {t} = useTranslation('admin');
  const {formatDayAndTime} = useFormatters(campus);
  return (
    <Row gap="md" align="flex-start" style={styles.row}>
      <IconTile {...AUDIT_STYLES[entry.category]} />
      <Column fill>
        <AppText variant="rowTitle">{entry.summary}</AppText>
        {!isSubjectHidden && <AppText>{entry.subject}</AppText>}
        {entry.reason !== null && <AppText>{t('audit.reason', {reason: entry.reason})}</AppText>}
        <AppText variant="caption">
          {`${entry.adminName} · ${formatDayAndTime(entry.createdAt)}`}
        </AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({row: {paddingVertical: space.md}});
