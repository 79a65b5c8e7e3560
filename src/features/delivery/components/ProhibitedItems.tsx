import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Card, Icon, Row, usePalette} from '@/shared/design-system';

const ITEM_ICONS = [
  ['money', 'cash-off'],
  ['drugs', 'pill-off'],
  ['dangerous', 'fire-off'],
  ['animals', 'paw-off'],
] as const;

export function ProhibitedItems(): ReactElement {
  const {t} = useTranslation('delivery');
  return (
    <Card gap="sm" style={{backgroundColor: usePalette().page}}>
      <AppText role="heading" variant="label">
        {t('prohibited.title')}
      </AppText>
      {ITEM_ICONS.map(([item, icon]) => (
        <Row key={item} gap="sm">
          <Icon name={icon} size={18} color="red" />
          <AppText fill>{t(`prohibited.${item}`)}</AppText>
        </Row>
      ))}
      <AppText variant="caption">{t('prohibited.note')}</AppText>
    </Card>
  );
}
