/* What the app calls: see oneproc.h. The state here is guarded by the scheduler's mutex. */
#include "internal.h"
#include <sys/file.h>
#include <sys/stat.h>
#include <sys/wait.h>

FILE *rt_log;

/* Held for the whole of a start, so that a signal never finds one half done. */
static pthread_mutex_t starting = PTHREAD_MUTEX_INITIALIZER;
static pthread_cond_t run_ended = PTHREAD_COND_INITIALIZER;
static bool running;
static unsigned runs_ended;
static int exit_code, directory_lock = -1;
static FILE *standard_input;

/* The first process is the oldest, and so the last in the list. */
static Process *first_process(void) {
  Process *process = rt_processes;
  while (process && process->next) process = process->next;
  return process && process->input == standard_input ? process : NULL;
}

static void finish_run(void) {
  rt_clear_memory_files();
  rt_clear_shared_memory();
  if (rt_log) fclose(rt_log);
  if (standard_input) fclose(standard_input);
  if (directory_lock >= 0) close(directory_lock);
  rt_log = standard_input = NULL;
  directory_lock = -1;
  running = false;
  runs_ended++;
  pthread_cond_broadcast(&run_ended);
}

void rt_process_ended(Process *ended) {
  int status = ended->status;
  if (ended == first_process()) exit_code = WIFEXITED(status) ? WEXITSTATUS(status) : 128 + WTERMSIG(status);
  for (Process *process = rt_processes; process; process = process->next)
    if (process->state != ENDED) return;
  finish_run();
}

/* postmaster.pid holds a made-up pid, so it keeps no other process out; this lock does. */
static int lock_data_directory(char *const *argv) {
  char *const *option = argv;
  while (*option && strcmp(*option, "-D")) option++;
  if (!*option || !option[1]) return FAIL(EINVAL);
  if (!strcmp(strrchr(argv[0], '/') ?: "", "/initdb")) mkdir(option[1], 0700);
  directory_lock = open(option[1], O_RDONLY | O_DIRECTORY | O_CLOEXEC);
  if (directory_lock < 0 || flock(directory_lock, LOCK_EX | LOCK_NB)) return -1;
  unlinkat(directory_lock, "postmaster.pid", 0);
  return 0;
}

static int begin_run(char *const *argv, const char *log_path, const char *input) {
  rt_budget_descriptors();
  if (lock_data_directory(argv)) return errno;
  if (!(rt_log = fopen(log_path, "a")) || !(standard_input = rt_stream_of(input, strlen(input)))) return errno;
  setvbuf(rt_log, NULL, _IONBF, 0);
  return rt_start_timers() ?: rt_create(NULL, argv, standard_input) < 0 ? errno : 0;
}

int oneproc_start(char *const *argv, const char *log_path, const char *input, size_t memory_budget) {
  pthread_mutex_lock(&starting);
  rt_lock();
  int failure = running ? EBUSY : 0;
  running = true;
  rt_unlock();
  if (!failure) {
    rt_memory_budget = memory_budget;
    if ((failure = begin_run(argv, log_path, input))) {
      rt_lock();
      exit_code = 1;
      finish_run();
      rt_unlock();
    }
  }
  pthread_mutex_unlock(&starting);
  return failure;
}

void oneproc_signal(int number) {
  if (number <= 0 || number >= SIGNAL_COUNT) return;
  pthread_mutex_lock(&starting);
  rt_lock();
  Process *first = first_process();
  for (Process *process = rt_processes; process; process = process->next)
    if (number == SIGKILL || process == first) rt_post(process, number);
  rt_unlock();
  pthread_mutex_unlock(&starting);
}

bool oneproc_is_running(void) {
  rt_lock();
  bool is_running = running;
  rt_unlock();
  return is_running;
}

int oneproc_wait(int timeout_ms) {
  int64_t deadline = rt_now() + timeout_ms * NS_PER_MS;
  rt_lock();
  unsigned awaited = runs_ended + running;
  for (int64_t left = -1; runs_ended < awaited; rt_wait_for(&run_ended, left))
    if (timeout_ms >= 0 && (left = deadline - rt_now()) <= 0) break;
  int code = runs_ended < awaited ? -1 : exit_code;
  rt_unlock();
  return code;
}
