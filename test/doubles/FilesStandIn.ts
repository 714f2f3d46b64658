import { strToU8 } from 'fflate';
import type { Files, IncomingFile, OutgoingFile } from '../../src/device/Files';
import { Prompt } from './Prompt';
import { StateHolder } from './StateHolder';

interface FilesState {
    /** Every file that reached the share sheet, oldest first. */
    shared: OutgoingFile[];
    /** The names of the app's copies of shared and picked files. */
    cachedNames: string[];
}

export class FilesStandIn extends StateHolder<FilesState> implements Files {
    /** Queue an error to make sharing fail. */
    readonly shareSheet = new Prompt<void, OutgoingFile>(() => {});
    /** The user cancels, unless a file is queued. */
    readonly picker = new Prompt<IncomingFile | null>(() => null);

    constructor() {
        super({ shared: [], cachedNames: [] });
    }

    async shareFile(file: OutgoingFile) {
        this.cacheFile(file.name);
        await this.shareSheet.show(file);
        this.setState({ shared: [...this.state.shared, file] });
    }

    async pickFile() {
        const file = await this.picker.show();
        if (file) {
            this.cacheFile(file.name);
        }
        return file;
    }

    async deleteCachedFiles() {
        this.setState({ cachedNames: [] });
    }

    queueFile(name: string, content: string | Uint8Array): void {
        const bytes = typeof content === 'string' ? strToU8(content) : content;
        this.picker.enqueue({ name, sizeBytes: bytes.length, readBytes: async () => bytes });
    }

    private cacheFile(name: string): void {
        this.setState({ cachedNames: [...this.state.cachedNames, name] });
    }
}
