import path from 'node:path';
import { writePack } from '../compile/write-pack';
import { PACK_DIRECTORY } from '../paths';
import { compileContentOrExit } from './compile-or-exit';

writePack(path.join(PACK_DIRECTORY, 'content'), 'pack', compileContentOrExit().pack);
