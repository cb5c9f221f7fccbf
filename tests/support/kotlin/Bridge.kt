import app.tuskbench.server.EngineInstaller
import app.tuskbench.server.EngineProcesses
import app.tuskbench.server.ServerFiles
import app.tuskbench.socket.SocketFailure
import app.tuskbench.socket.Sockets
import java.io.File
import java.util.Base64
import kotlin.concurrent.thread

// Stands in for the two Expo modules. A line is an id, a method and its arguments in base64.
val sockets = Sockets()
lateinit var processes: EngineProcesses

fun call(method: String, raw: List<ByteArray>): Any? {
  val a = raw.map { String(it) }
  return when (method) {
    "connect" -> sockets.connect(a[0], a[1].toInt(), a[2], a[3].ifEmpty { null }, a[4].toInt())
      .let { "${it.id} ${Base64.getEncoder().encodeToString(it.certificate)}" }
    "read" -> sockets.read(a[0].toInt())
    "write" -> sockets.write(a[0].toInt(), raw[1])
    "close" -> sockets.close(a[0].toInt())
    "install" -> EngineInstaller(File(a[0]), File(a[1])) { File(a[2], it).inputStream() }.install()
    "runToEnd" -> processes.runToEnd(a[0], EngineProcesses.Call(a.drop(3), a[1]), a[2])
    "launch" -> processes.launch(EngineProcesses.Call(a.drop(1), a[0]))
    "isRunning" -> processes.isRunning()
    "stop" -> processes.stop(a[0])
    "exited" -> processes.exited()
    "readTail" -> ServerFiles.readTail(a[0], a[1].toInt())
    "writeText" -> ServerFiles.writeText(a[0], a[1])
    "writeZeros" -> ServerFiles.writeZeros(a[0], a[1].toInt())
    "move" -> ServerFiles.move(a[0], a[1])
    "remove" -> ServerFiles.remove(a[0])
    "sizeOf" -> ServerFiles.sizeOf(a[0])
    "freeBytes" -> ServerFiles.freeBytes(a[0])
    else -> error("no method $method")
  }
}

fun main(args: Array<String>) {
  processes = EngineProcesses(File(args[0]))
  for (line in generateSequence(::readLine)) thread(isDaemon = true) {
    val fields = line.split(' ')
    val outcome = runCatching { call(fields[1], fields.drop(2).map(Base64.getDecoder()::decode)) }
    val failure = outcome.exceptionOrNull()
    val value = if (failure == null) outcome.getOrNull() else failure.message
    val status = if (failure != null) (failure as? SocketFailure)?.code ?: "error" else if (value == null) "null" else "ok"
    println("${fields[0]} $status ${Base64.getEncoder().encodeToString(value as? ByteArray ?: "$value".toByteArray())}")
  }
}
