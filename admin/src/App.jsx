import { Navigate, Route, Routes } from 'react-router-dom';
import Layout from './components/Layout';
import SignInPage from './pages/signIn/SignInPage';
import { SECTIONS } from './sections';
import { useSessionStore } from './services/session';

export default function App() {
  const token = useSessionStore((state) => state.token);
  if (!token) return <SignInPage />;

  return (
    <Routes>
      <Route element={<Layout sections={SECTIONS} />}>
        {SECTIONS.map(({ path, Component }) => (
          <Route key={path} path={`${path}/*`} element={<Component />} />
        ))}
        <Route path="*" element={<Navigate to={SECTIONS[0].path} replace />} />
      </Route>
    </Routes>
  );
}
