import { createRoot } from 'react-dom/client';
import { App } from './src/screens/App';
import './src/styles/web.css';

createRoot(document.getElementById('root')).render(<App />);
