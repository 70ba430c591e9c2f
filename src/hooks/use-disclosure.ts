import { useState } from 'react';

/** The open state of a sheet. Spread `sheetProps` onto it. */
export function useDisclosure() {
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  return { isOpen, open: () => setIsOpen(true), close, sheetProps: { isOpen, onClose: close } };
}
