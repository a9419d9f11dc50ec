import { Pressable } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { opacity } from '../../lib/design/tokens';

/**
 * The base of every control. While an async `onPress` runs it ignores presses, and it shows the error if that fails.
 * `children` may be a function of `isBusy`.
 */
export function Touchable({ onPress, label, role = 'button', disabled = false, style, children, ...props }) {
  const [handlePress, isBusy] = useAction(() => onPress());
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [
        style,
        pressed && { opacity: opacity.pressed },
        disabled && { opacity: opacity.disabled },
      ]}
      {...props}
    >
      {typeof children === 'function' ? children(isBusy) : children}
    </Pressable>
  );
}
