import { parseWebsiteHost } from '../../../src/domain/guard/website';

test.each([
    ['example.com', 'example.com'],
    [' HTTPS://WWW.Example.com:8443/a?b=c ', 'example.com'],
    ['m.example.co.uk.', 'm.example.co.uk'],
    ['bücher.example', 'bücher.example'],
    ['example', null],
    ['two words.com', null],
    ['someone@example.com', null],
    ['', null],
])('parseWebsiteHost(%j) is %j', (text, expected) => {
    expect(parseWebsiteHost(text)).toBe(expected);
});
