import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { createThemedStyles } from '../../context/ThemeContext';

/**
 * One labelled value of a session.
 * @param {{ icon: string, iconColor?: string, label: string, value: string | null }} props
 */
export function SessionFact({ icon, iconColor = 'primary', label, value }) {
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <Icon name={icon} color={iconColor} />
      <AppText color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      <AppText weight={value ? 'semiBold' : 'regular'} color={value ? 'text' : 'textSecondary'}>
        {value ?? 'Not set'}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  label: { flexGrow: 1 },
}));
