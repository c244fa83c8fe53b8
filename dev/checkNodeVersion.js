// Plain JavaScript, because a Node that is too old cannot load TypeScript.
const [majorVersion, minorVersion] = process.versions.node.split('.').map(Number);
if (majorVersion < 24 || (majorVersion === 24 && minorVersion < 7)) {
  console.error(`Node ${process.versions.node} is too old. Install Node 24.7 or later, then run "npm ci" again.`);
  process.exit(1);
}
