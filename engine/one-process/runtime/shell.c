/* initdb runs `postgres` through the shell. Nothing else may run a command. */
#include "internal.h"

enum { MAX_ARGUMENTS = 64 };

static PER_PROCESS char *piped_command;

/* Splits in place at unquoted spaces, up to the first redirection. */
static int split_words(char *text, char **words) {
  int count = 0;
  while (*(text += strspn(text, " ")) && !strchr("<>", *text) && count < MAX_ARGUMENTS - 1) {
    char quote = 0, *written = words[count++] = text;
    for (; *text && (quote || *text != ' '); text++) {
      if (quote ? *text == quote : *text == '"' || *text == '\'') quote = quote ? 0 : *text;
      else *written++ = *text;
    }
    if (*text) text++;
    *written = 0;
  }
  words[count] = NULL;
  return count;
}

static int run_postgres(const char *command, FILE *input) {
  char *argv[MAX_ARGUMENTS], *text = command ? op_strdup(command) : NULL;
  if (!text || split_words(text, argv) < 2) return FAIL(ENOMEM);
  int status, pid = rt_create(rt_current, argv, input);
  return pid < 0 || op_waitpid(pid, &status, 0) < 0 ? -1 : status;
}

static bool is_initdb(void) { return rt_current->main == rt_initdb_main; }

int op_system(const char *command) { return is_initdb() ? run_postgres(command, NULL) : FAIL(ENOSYS); }

/* What initdb writes is spooled, and the command runs at pclose. */
FILE *op_popen(const char *command, const char *mode) {
  if (!is_initdb() || mode[0] != 'w') {
    errno = ENOSYS;
    return NULL;
  }
  piped_command = op_strdup(command);
  return rt_hold_stream(tmpfile());
}

int op_pclose(FILE *spool) {
  rewind(spool);
  int status = run_postgres(piped_command, spool);
  op_fclose(spool);
  return status;
}
