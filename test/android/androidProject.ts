import { XMLParser } from 'fast-xml-parser';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

export interface SourceFile {
    /** Relative to the directory that was listed. */
    relativePath: string;
    /** The file name without its extension. */
    name: string;
    text: string;
}

export interface XmlElement {
    tag: string;
    attributes: Record<string, string | undefined>;
    children: XmlElement[];
}

type ParsedNode = Record<string, ParsedNode[]> & { ':@'?: XmlElement['attributes'] };

const xmlParser = new XMLParser({ preserveOrder: true, ignoreAttributes: false, attributeNamePrefix: '' });

export function readProjectFile(relativePath: string): string {
    return readFileSync(path.join(PROJECT_ROOT, relativePath), 'utf8');
}

/** `directory` is absolute, or relative to the project root. */
export function readSourceFiles(directory: string, extension: string): SourceFile[] {
    const root = path.resolve(PROJECT_ROOT, directory);
    return readdirSync(root, { recursive: true, encoding: 'utf8' })
        .filter(relativePath => relativePath.endsWith(extension))
        .map(relativePath => ({
            relativePath,
            name: path.basename(relativePath, extension),
            text: readFileSync(path.join(root, relativePath), 'utf8'),
        }));
}

/** Returns the distinct values of the first group of `pattern`, sorted. */
export function listMatches(text: string, pattern: RegExp): string[] {
    return [...new Set([...text.matchAll(pattern)].flatMap(match => match[1] ?? []))].sort();
}

/** Throws on malformed XML. */
export function parseXml(text: string): XmlElement {
    return { tag: '#document', attributes: {}, children: convertNodes(xmlParser.parse(text, true)) };
}

function convertNodes(nodes: ParsedNode[]): XmlElement[] {
    return nodes.flatMap(({ ':@': attributes = {}, ...content }) =>
        Object.entries(content)
            .filter(([tag]) => tag !== '#text')
            .map(([tag, children]) => ({ tag, attributes, children: convertNodes(children) })),
    );
}

/** Returns the descendants of `parent` that have one of `tags`. */
export function findElements(parent: XmlElement, ...tags: string[]): XmlElement[] {
    return parent.children.flatMap(child => (tags.includes(child.tag) ? [child] : findElements(child, ...tags)));
}

export const appSources = readSourceFiles('android/app/src/main/java', '.kt');
export const coreSources = readSourceFiles('android/core/src/main/kotlin', '.kt');
export const appCode = appSources.map(file => file.text).join('\n');

export function getKotlinSource(name: string): string {
    const source = [...appSources, ...coreSources].find(file => file.name === name);
    if (!source) {
        throw new Error(`${name}.kt does not exist`);
    }
    return source.text;
}
