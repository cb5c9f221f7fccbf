/*
 * cycles PREFIX DATA PORT COUNT
 * Starts and stops the one-process engine again and again in one process, ending it in each of the
 * three ways, with a second thread waiting too. Prints what the process holds after each stop.
 */
#include <arpa/inet.h>
#include <dirent.h>
#include <malloc.h>
#include <pthread.h>
#include <signal.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>
#include <unistd.h>

#include "oneproc.h"

static int entries_in(const char *path) {
  int count = 0;
  DIR *folder = opendir(path);
  while (readdir(folder)) count++;
  closedir(folder);
  return count - 2;
}

static void *watch(void *unused) {
  oneproc_wait(-1);
  return NULL;
}

/* Gives the socket of a session that has logged in, or -1. */
static int log_in(int port) {
  static const char startup[] = "\0\0\0\x17\0\3\0\0user\0postgres\0";
  struct sockaddr_in address = {AF_INET, htons(port), {htonl(INADDR_LOOPBACK)}};
  char answer[2048];
  int session = socket(AF_INET, SOCK_STREAM, 0);
  if (!connect(session, (struct sockaddr *)&address, sizeof address) &&
      send(session, startup, sizeof startup, MSG_NOSIGNAL) > 0 && read(session, answer, sizeof answer) > 0 && answer[0] == 'R')
    return session;
  close(session);
  return -1;
}

int main(int argc, char **argv) {
  const int endings[] = {SIGINT, SIGINT, SIGQUIT, SIGKILL};
  char initdb[512], postgres[512], log[512];
  snprintf(initdb, sizeof initdb, "%s/bin/initdb", argv[1]);
  snprintf(postgres, sizeof postgres, "%s/bin/postgres", argv[1]);
  snprintf(log, sizeof log, "%s.log", argv[2]);
  char *create[] = {initdb, "-D", argv[2], "-A", "trust", "--no-sync", NULL};
  char *serve[] = {postgres, "-D", argv[2], "-p", argv[3], "-h", "127.0.0.1", "-k", "", "-cshared_memory_type=sysv",
                   "-cdynamic_shared_memory_type=sysv", "-cshared_buffers=16MB", "-cio_method=sync", "-cfsync=off", NULL};
  if (oneproc_start(create, log, "", 256 << 20) || oneproc_wait(-1)) return 1;

  for (int cycle = 0; cycle < atoi(argv[4]); cycle++) {
    pthread_t watcher;
    int session;
    if (oneproc_start(serve, log, "", 256 << 20)) return 2;
    pthread_create(&watcher, NULL, watch, NULL);
    while ((session = log_in(atoi(argv[3]))) < 0)
      if (oneproc_wait(5) >= 0) return 3;
    oneproc_signal(endings[cycle % 4]);
    if (oneproc_wait(60000) < 0) return 4;
    pthread_join(watcher, NULL);
    close(session);
    /* Ours and the timer's; the last of the others is still returning. */
    for (int waited = 0; entries_in("/proc/self/task") > 2 && waited < 500; waited++) usleep(1000);
    struct mallinfo2 heap = mallinfo2();
    printf("%d %d %zu\n", entries_in("/proc/self/fd"), entries_in("/proc/self/task"), heap.uordblks + heap.hblkhd);
  }
}
