import { Route, Routes } from 'react-router-dom';
import UserDetailPage from './UserDetailPage';
import UserListPage from './UserListPage';

export default function UserRoutes() {
  return (
    <Routes>
      <Route index element={<UserListPage />} />
      <Route path=":userId" element={<UserDetailPage />} />
    </Routes>
  );
}
