import { CircleAlert, CircleCheck } from 'lucide-react';
import { Toaster } from 'react-hot-toast';

const TOAST_OPTIONS = {
  className: 'min-h-13 rounded-xl! bg-navy-raised! pl-4! text-on-navy!',
  success: { duration: 4000, icon: <CircleCheck size={20} className="shrink-0 text-accent" /> },
  error: { duration: 8000, icon: <CircleAlert size={20} className="shrink-0 text-danger-on-navy" /> },
};

export default function Toasts() {
  return <Toaster position="top-center" toastOptions={TOAST_OPTIONS} />;
}
