import { Platform, Pressable } from 'react-native';
import { twMerge } from 'tailwind-merge';

// The website activates only buttons with the space bar; these roles expect it too.
const SPACE_KEY_ROLES = ['checkbox', 'radio', 'switch', 'tab'];

/** A Pressable with a role and the app's pressed and hover states. */
export function Touchable({ role = 'button', className, onPress, ...props }) {
  function handleKeyDown(event) {
    if (event.key !== ' ') return;
    event.preventDefault();
    onPress();
  }

  const needsSpaceKey = Platform.OS === 'web' && SPACE_KEY_ROLES.includes(role);
  return (
    <Pressable
      role={role}
      className={twMerge('active:opacity-60 web:hover:brightness-[0.98]', className)}
      onPress={onPress}
      onKeyDown={needsSpaceKey ? handleKeyDown : undefined}
      {...props}
    />
  );
}
