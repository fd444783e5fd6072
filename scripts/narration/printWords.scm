;; Makes tts_file print a line for each word instead of speaking: the word, the number of pronunciations that the
;; dictionary has for it, and the syllables that Festival chose in this context, separated by tabs.

(define (print_segment segment)
  (format t "%s%s "
          (item.name segment)
          (if (phone_is_vowel segment) (item.feat segment "R:SylStructure.parent.stress") "")))

(define (phone_is_vowel segment)
  (string-equal (item.feat segment "ph_vc") "+"))

(define (print_word word)
  (format t "%s\t%d\t" (item.name word) (length (lex.lookup_all (downcase (item.name word)))))
  (mapcar (lambda (syllable)
            (mapcar print_segment (item.daughters syllable))
            (if (item.next syllable) (format t ". ")))
          (item.relation.daughters word 'SylStructure))
  (format t "\n"))

(set! tts_hooks
      (list Token_POS Token POS Phrasify Word
            (lambda (utterance) (mapcar print_word (utt.relation.items utterance 'Word)))))
