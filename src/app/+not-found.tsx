export { NotFoundRedirect as default } from '../screens/shell/not-found-redirect.tsx';
