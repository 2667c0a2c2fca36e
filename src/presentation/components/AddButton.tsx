import { IconButton } from './IconButton';

interface AddButtonProps {
  label: string;
  onPress(): void;
}

/** The + in a list's header. */
export function AddButton({ label, onPress }: AddButtonProps) {
  return <IconButton icon="add-circle" tone="brand" label={label} onPress={onPress} />;
}
