// A list card.
import { View } from 'react-native';
import { GUTTER, SOFT_SHADOW } from '../constants/layout';
import { themedStyles } from '../hooks/useTheme';

// `flush` leaves the padding to what is inside, for rows that can be tapped edge to edge.
export default function Card({ flush, style, ...rest }) {
  const styles = useStyles();
  return <View style={[styles.card, !flush && styles.padded, style]} {...rest} />;
}

const useStyles = themedStyles((colors) => ({
  card: { marginHorizontal: GUTTER, marginVertical: 6, borderRadius: 14, backgroundColor: colors.card, ...SOFT_SHADOW },
  padded: { padding: 16 },
}));
