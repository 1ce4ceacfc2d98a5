import { History } from 'lucide-react';
import { lazy } from 'react';

/** The sidebar's links and their pages. `countKey` names a field of `GET /api/admin/counts`. */
export const SECTIONS = [
  {
    path: '/audit-log',
    label: 'Decision log',
    icon: History,
    Component: lazy(() => import('./pages/auditLog/AuditLogPage')),
  },
];
