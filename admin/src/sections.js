import { BadgeCheck, ChartColumn, Flag, History, Landmark, Scale, Users } from 'lucide-react';
import { createLazyComponent } from './utils/createLazyComponent';

/** The sidebar's links and their pages. `countKey` names a field of `GET /api/admin/counts`. */
export const SECTIONS = [
  {
    path: '/credentials',
    label: 'Credentials',
    icon: BadgeCheck,
    countKey: 'credentials',
    Component: createLazyComponent(() => import('./pages/credentials/CredentialsPage')),
  },
  {
    path: '/disputes',
    label: 'Disputes',
    icon: Scale,
    countKey: 'disputes',
    Component: createLazyComponent(() => import('./pages/disputes/DisputesPage')),
  },
  {
    path: '/reports',
    label: 'Reports',
    icon: Flag,
    countKey: 'reports',
    Component: createLazyComponent(() => import('./pages/reports/ReportsPage')),
  },
  {
    path: '/payments',
    label: 'Payments',
    icon: Landmark,
    countKey: 'payments',
    Component: createLazyComponent(() => import('./pages/payments/PaymentsPage')),
  },
  {
    path: '/dashboard',
    label: 'Dashboard',
    icon: ChartColumn,
    Component: createLazyComponent(() => import('./pages/dashboard/DashboardPage')),
  },
  {
    path: '/users',
    label: 'Members',
    icon: Users,
    Component: createLazyComponent(() => import('./pages/users/UserRoutes')),
  },
  {
    path: '/audit-log',
    label: 'Decision log',
    icon: History,
    Component: createLazyComponent(() => import('./pages/auditLog/AuditLogPage')),
  },
];
