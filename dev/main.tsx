import { createRoot } from 'react-dom/client';
import App from '../App';
import type { Device } from '../src/device/Device';
import { createPreview } from './phone/preview';
import PreviewPage from './PreviewPage';
import { connectPrompts } from './system/connectPrompts';
import { createDeviceViews } from './system/deviceViews';

function getElement(id: string): HTMLElement {
    const element = document.getElementById(id);
    if (!element) {
        throw new Error(`index.html has no element with id "${id}"`);
    }
    return element;
}

const preview = createPreview();
connectPrompts(preview);

// The app has a React root of its own, so closing it leaves nothing behind and a crash leaves the panel working.
preview.shell.installApp(() => {
    const device: Device = { ...preview.phone, views: createDeviceViews(preview) };
    const root = createRoot(getElement('app'));
    root.render(<App device={device} />);
    return () => root.unmount();
});
preview.shell.openDusklatch();

const previewElement = getElement('preview');
createRoot(previewElement).render(<PreviewPage preview={preview} />);

// An open Modal pulls back any focus that it sees on the document. The panel and the system UI are outside the app.
window.addEventListener(
    'focus',
    event => {
        if (event.target instanceof Node && previewElement.contains(event.target)) {
            event.stopPropagation();
        }
    },
    { capture: true },
);
