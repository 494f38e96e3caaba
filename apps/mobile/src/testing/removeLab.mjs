export default () => globalThis.removeLabTemplate();
