import { ChartColumn, History, Landmark, Scale } from 'lucide-react';
import { lazy } from 'react';

/** The sidebar's links and their pages. `countKey` names a field of `GET /api/admin/counts`. */
export const SECTIONS = [
  {
    path: '/disputes',
    label: 'Disputes',
    icon: Scale,
    countKey: 'disputes',
    Component: lazy(() => import('./pages/disputes/DisputesPage')),
  },
  {
    path: '/payments',
    label: 'Payments',
    icon: Landmark,
    countKey: 'payments',
    Component: lazy(() => import('./pages/payments/PaymentsPage')),
  },
  {
    path: '/dashboard',
    label: 'Dashboard',
    icon: ChartColumn,
    Component: lazy(() => import('./pages/dashboard/DashboardPage')),
  },
  {
    path: '/audit-log',
    label: 'Decision log',
    icon: History,
    Component: lazy(() => import('./pages/auditLog/AuditLogPage')),
  },
];
