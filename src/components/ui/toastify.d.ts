// toastify-react-native publishes TypeScript sources that fail strict checks and has no
// declaration files. tsconfig.json maps the package to these declarations for type checking only.
import type { ReactNode } from 'react';

type ToastType = 'success' | 'error';

export const Toast: {
  show(options: { type: ToastType; text1: string; visibilityTime: number }): void;
};

export default function ToastProvider(props: {
  config: Record<ToastType, (toast: { text1: string }) => ReactNode>;
  useModal: boolean;
  showProgressBar: boolean;
  topOffset: number;
}): ReactNode;
