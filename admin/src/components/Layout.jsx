import { Suspense } from 'react';
import { Outlet } from 'react-router-dom';
import { signOut, useCurrentUser } from '../services/auth';
import Button from './Button';
import QueryState from './QueryState';
import Sidebar from './Sidebar';
import SignedOutLayout from './SignedOutLayout';
import PageSkeleton from './skeletons/PageSkeleton';

export default function Layout({ sections }) {
  const currentUserQuery = useCurrentUser();

  if (currentUserQuery.data?.isStaff === false) {
    return (
      <SignedOutLayout title="Staff only">
        <h1 className="text-2xl font-bold tracking-tight">Staff only</h1>
        <p className="mt-1 text-secondary">
          This account has no staff access. Sign in with your staff address.
        </p>
        <Button className="mt-4 w-full" onClick={signOut}>
          Sign out
        </Button>
      </SignedOutLayout>
    );
  }

  return (
    <QueryState
      query={currentUserQuery}
      skeleton={
        <div className="h-dvh border-navy lg:border-l-[14.5rem]">
          <PageSkeleton />
        </div>
      }
    >
      {(currentUser) => (
        <div className="flex min-h-dvh flex-col lg:h-dvh lg:flex-row">
          <a
            href="#main"
            className="fixed -top-20 left-3 z-10 rounded-xl bg-surface p-3 font-semibold focus:top-3"
          >
            Skip to content
          </a>
          <Sidebar sections={sections} currentUser={currentUser} />
          <main id="main" className="flex min-w-0 flex-1 flex-col">
            <Suspense fallback={<PageSkeleton />}>
              <Outlet />
            </Suspense>
          </main>
        </div>
      )}
    </QueryState>
  );
}
