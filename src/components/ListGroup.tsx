import { Children, Fragment, isValidElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS, SPACING, type Theme } from '../constants/theme';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { Divider } from './Divider';

/** A card that separates its children with dividers. */
export function ListGroup({
  children,
  ...viewProps
}: Omit<ViewProps, 'style'>) {
  const styles = useThemedStyles(createStyles);
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.card} {...viewProps}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: {
      paddingHorizontal: SPACING.card,
      borderRadius: RADIUS.card,
      backgroundColor: colors.surface,
    },
  });
