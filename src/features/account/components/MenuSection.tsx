import {Children, Fragment, type ReactElement, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Card, Column, Divider, SectionTitle, space} from '@/shared/design-system';

/** A titled card of rows with dividers between them. */
export function MenuSection(props: {title: string; children: ReactNode}): ReactElement {
  return (
    <Column gap="sm" style={styles.section}>
      <SectionTitle title={props.title} />
      <Card isList>
        {Children.toArray(props.children).map((row, index) => (
          <Fragment key={(row as ReactElement).key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({section: {marginTop: space.sm}});
