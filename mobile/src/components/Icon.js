import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { withUniwind } from 'uniwind';

const StyledIonicons = withUniwind(Ionicons);

/** A decorative icon. Its box has a fixed size, so nothing moves when the icon font arrives. */
export function Icon({ name, size = 20, className = 'text-foreground-muted' }) {
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      <StyledIonicons name={name} size={size} className={className} />
    </View>
  );
}
