import { runProcess } from './setup/run-process'
import { startServerThread } from './setup/start-server-thread'

await runProcess(startServerThread)
