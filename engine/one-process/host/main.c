/*
 * Stands in for the iOS app on Linux. Linked as bin/initdb and bin/postgres, it calls what the
 * Swift module calls, and outwardly behaves as the Android engine's programs do.
 */
#define _GNU_SOURCE
#include <errno.h>
#include <locale.h>
#include <pthread.h>
#include <signal.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>
#include <sys/socket.h>
#include <sys/stat.h>
#include <unistd.h>

#include "oneproc.h"

#define MEMORY_BUDGET (512 << 20)

static sigset_t stop_signals;

/* What iOS may do to a suspended app. */
static void take_listeners_away(void) {
  for (int descriptor = 3; descriptor < 1024; descriptor++) {
    int listens = 0;
    getsockopt(descriptor, SOL_SOCKET, SO_ACCEPTCONN, &listens, &(socklen_t){sizeof listens});
    if (listens) shutdown(descriptor, SHUT_RDWR);
  }
}

static void *forward_signals(void *unused) {
  for (int number; sigwait(&stop_signals, &number) == 0;) {
    if (number == SIGUSR1) take_listeners_away();
    else oneproc_signal(number);
  }
  return NULL;
}

static void *stop_when_input_ends(void *unused) {
  for (char ignored; read(0, &ignored, 1) > 0;) continue;
  oneproc_signal(SIGINT);
  return NULL;
}

int main(int argc, char **argv) {
  /* As an app may. The server must not be affected. */
  setlocale(LC_ALL, "");
  sigemptyset(&stop_signals);
  sigaddset(&stop_signals, SIGINT);
  sigaddset(&stop_signals, SIGQUIT);
  sigaddset(&stop_signals, SIGTERM);
  sigaddset(&stop_signals, SIGUSR1);
  pthread_sigmask(SIG_BLOCK, &stop_signals, NULL);

  char *input = NULL;
  bool is_single = argc > 1 && !strcmp(argv[1], "--single");
  if (is_single) getdelim(&input, &(size_t){0}, 0, stdin);
  int failure = oneproc_start(argv, "/dev/stderr", input ?: "", MEMORY_BUDGET);
  if (failure) {
    fprintf(stderr, "FATAL:  %s\n", failure == EWOULDBLOCK ? "the data directory is in use by another server" : strerror(failure));
    return 75;
  }

  pthread_t thread;
  struct stat standard_input;
  pthread_create(&thread, NULL, forward_signals, NULL);
  fstat(0, &standard_input);
  bool is_piped = S_ISFIFO(standard_input.st_mode) || S_ISSOCK(standard_input.st_mode);
  if (is_piped && !is_single && !strstr(argv[0], "/initdb")) pthread_create(&thread, NULL, stop_when_input_ends, NULL);
  return oneproc_wait(-1);
}
