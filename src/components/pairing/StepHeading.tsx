import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';

export function StepHeading({
  title,
  message,
}: {
  title: string;
  message: string;
}) {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      <AppText color="muted">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: 6 } });
