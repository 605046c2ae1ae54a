import { createContext, use, useCallback, useState, type ReactNode } from 'react';

import { ConfirmationSheet, type Confirmation } from './ConfirmationSheet';

type Confirm = (confirmation: Confirmation) => Promise<boolean>;

interface ConfirmationRequest {
  confirmation: Confirmation;
  resolve: (isConfirmed: boolean) => void;
}

const ConfirmationContext = createContext<Confirm | null>(null);

export function ConfirmationProvider({ children }: { children: ReactNode }): ReactNode {
  // The request outlives its visibility, so that the sheet keeps its text while it fades out.
  const [request, setRequest] = useState<ConfirmationRequest | null>(null);
  const [isVisible, setIsVisible] = useState(false);

  const confirm = useCallback<Confirm>((confirmation) => {
    setIsVisible(true);
    return new Promise((resolve) => setRequest({ confirmation, resolve }));
  }, []);

  const resolveRequest = (isConfirmed: boolean) => {
    setIsVisible(false);
    request?.resolve(isConfirmed);
  };

  return (
    <ConfirmationContext value={confirm}>
      {children}
      {request && (
        <ConfirmationSheet
          {...request.confirmation}
          isVisible={isVisible}
          onConfirm={() => resolveRequest(true)}
          onCancel={() => resolveRequest(false)}
        />
      )}
    </ConfirmationContext>
  );
}

/** Returns a function that shows a ConfirmationSheet and resolves to the user's answer. */
export function useConfirm(): Confirm {
  const confirm = use(ConfirmationContext);
  if (!confirm) throw new Error('useConfirm requires a UiProvider ancestor.');
  return confirm;
}
