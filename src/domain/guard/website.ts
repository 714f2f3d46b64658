const ADDRESS_PATTERN = /^(?:https?:\/\/)?(?:www\.(?=[^./]+\.))?([^\s/:?#@]+?)\.?(?::\d+)?(?:[/?#]\S*)?$/;
const HOST_PATTERN = /^(?:[a-z0-9\u00a1-\uffff][a-z0-9\u00a1-\uffff-]*\.)+[a-z\u00a1-\uffff][a-z0-9\u00a1-\uffff-]+$/;

/** Returns the host of a typed or pasted address, without `www.`, or null when the text is no address. */
export function parseWebsiteHost(text: string): string | null {
    const host = ADDRESS_PATTERN.exec(text.trim().toLowerCase())?.[1];
    return host !== undefined && HOST_PATTERN.test(host) ? host : null;
}
