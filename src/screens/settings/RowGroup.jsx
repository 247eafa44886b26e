import { Children, Fragment } from 'react';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { SectionHeader } from '../../components/SectionHeader';
import { createThemedStyles } from '../../context/ThemeContext';

/**
 * A titled card of rows with dividers between them.
 * @param {{ title: string, children: import('react').ReactNode }} props
 */
export function RowGroup({ title, children }) {
  const styles = useStyles();
  return (
    <>
      <SectionHeader title={title} style={styles.header} />
      <Card isPadded={false}>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
      </Card>
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  header: { marginTop: spacing.sm, marginBottom: -spacing.xs },
}));
