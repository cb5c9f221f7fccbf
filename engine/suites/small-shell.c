/* As much of `sh -c` as initdb and the regression suite use: one command, quotes and redirections. */
#include <fcntl.h>
#include <stdio.h>
#include <string.h>
#include <unistd.h>

int main(int argc, char **argv) {
  char *words[128] = {0}, *text = argv[argc - 1];
  for (int count = 0; *(text += strspn(text, " ")) && count < 127;) {
    char quote = 0, *word = text, *written = text;
    for (; *text && (quote || *text != ' '); text++) {
      if (quote ? *text == quote : *text == '"' || *text == '\'') quote = quote ? 0 : *text;
      else *written++ = *text;
    }
    if (*text) text++;
    *written = 0;
    if (!strcmp(word, "2>&1")) dup2(1, 2);
    else if (strchr("<>", word[0])) dup2(open("/dev/null", O_RDWR), word[0] == '>');
    else if (strcmp(word, "/dev/null")) words[count++] = word;
  }
  execvp(words[0], words);
  perror(words[0]);
  return 127;
}
