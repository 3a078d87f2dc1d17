import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { radii, sizes, spacing } from '@/lib/theme/metrics';

interface GroupCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One slice of a group, for a virtualized list. */
export function GroupCell({ isFirst, isLast, children }: GroupCellProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.cell, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <View style={styles.divider} />}
      {children}
    </View>
  );
}

/** A card with a divider between its direct children. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <GroupCell key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </GroupCell>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: { overflow: 'hidden', backgroundColor: colors.cardBackground },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  divider: { height: sizes.border.thin, marginLeft: spacing.lg, backgroundColor: colors.divider },
}));
