/* PostgreSQL inside the calling process. Any thread may call any of these. */
#ifndef ONEPROC_H
#define ONEPROC_H
#include <stdbool.h>
#include <stddef.h>

/*
 * Starts initdb or postgres, by the last part of argv[0]. That file need not exist, but ../share
 * and ../lib must. The folder after -D is locked against other processes. Output is appended to
 * log_path, and `input` is the standard input. Large allocations fail once all the processes
 * together hold memory_budget bytes. Returns 0, or an errno value: EBUSY while another run lasts,
 * EWOULDBLOCK when the folder is in use.
 */
int oneproc_start(char *const *argv, const char *log_path, const char *input, size_t memory_budget);

/* SIGINT and SIGQUIT go to the first process; SIGKILL goes to all. */
void oneproc_signal(int number);

bool oneproc_is_running(void);

/* The last run's exit code, once all its processes are gone; -1 at the timeout (none if negative). */
int oneproc_wait(int timeout_ms);

#endif
