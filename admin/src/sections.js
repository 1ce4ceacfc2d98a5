import { BadgeCheck, ChartColumn, Flag, History, Landmark, Scale, Users } from 'lucide-react';
import { lazy } from 'react';

/** The sidebar's links and their pages. `countKey` names a field of `GET /api/admin/counts`. */
export const SECTIONS = [
  {
    path: '/credentials',
    label: 'Credentials',
    icon: BadgeCheck,
    countKey: 'credentials',
    Component: lazy(() => import('./pages/credentials/CredentialsPage')),
  },
  {
    path: '/disputes',
    label: 'Disputes',
    icon: Scale,
    countKey: 'disputes',
    Component: lazy(() => import('./pages/disputes/DisputesPage')),
  },
  {
    path: '/reports',
    label: 'Reports',
    icon: Flag,
    countKey: 'reports',
    Component: lazy(() => import('./pages/reports/ReportsPage')),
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
    path: '/users',
    label: 'Members',
    icon: Users,
    Component: lazy(() => import('./pages/users/UserRoutes')),
  },
  {
    path: '/audit-log',
    label: 'Decision log',
    icon: History,
    Component: lazy(() => import('./pages/auditLog/AuditLogPage')),
  },
];
